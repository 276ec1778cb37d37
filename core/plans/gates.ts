/** How long a room's recordings still download after its owner's Premium has lapsed. */
export const DOWNLOAD_GRACE_DAYS = 30;

/** A shared project whose owner's Premium has lapsed. Leaving, removing and deleting still work. */
export const isRoomReadOnly = (project: { shared: boolean; isOwnerPremium: boolean }): boolean =>
  project.shared && !project.isOwnerPremium;

/** The owner's plan decides for every member, room or not. */
export const canUploadTakes = (project: { isOwnerPremium: boolean }): boolean => project.isOwnerPremium;

export const canDownloadTakes = (project: { downloadsEndAt: string | null }, now: number): boolean =>
  project.downloadsEndAt === null || now < Date.parse(project.downloadsEndAt);
