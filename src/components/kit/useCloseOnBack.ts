/** On phones the system's back button reaches the sheet's own window. */
export const useCloseOnBack: (onClose: () => void, isCovered: boolean) => void = () => {};
