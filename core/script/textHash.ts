/** 64 bits, to tell one wording of a line from another. Stored with every take, so it must never change. */
export const hashText = (text: string): string => {
  let first = 0x811c9dc5;
  let second = text.length;
  for (let position = 0; position < text.length; position += 1) {
    const unit = text.charCodeAt(position);
    first = Math.imul(first ^ unit, 0x01000193);
    second = Math.imul(second + unit, 0x9e3779b1);
    second ^= second >>> 15;
  }
  return `${(first >>> 0).toString(36)}-${(second >>> 0).toString(36)}`;
};
