/** A stored shortcut with the id `custom:<title>`; by default a web page. */
export function createCustomShortcut(title, overrides = {}) {
  return {
    id: `custom:${title}`,
    source: 'custom',
    title,
    keywords: [],
    icon: { type: 'glyph', glyph: 'globe', tint: 'violet' },
    target: { type: 'url', url: 'https://wiki.example.com' },
    createdAt: 1,
    updatedAt: 1,
    ...overrides,
  };
}
