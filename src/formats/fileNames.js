const MAX_PART_LENGTH = 30;

/** Joins the non-empty `parts` into a name that every file system accepts. */
export function buildFileName(parts, extension) {
  const safeParts = parts
    .map(part =>
      [...(part ?? '').replace(/[^\p{L}\p{M}\p{N}]+/gu, '-')]
        .slice(0, MAX_PART_LENGTH)
        .join('')
        .replace(/^-|-$/g, ''),
    )
    .filter(Boolean);
  return `${safeParts.join('-')}.${extension}`;
}
