/**
 * FlashList finds the offset of its first item by measuring an empty view. Android ignores an
 * inverted list's transform there. The browser mirrors the position, and the list then goes
 * blank when it is scrolled: https://github.com/Shopify/flash-list/issues/2380
 */
export function correctInvertedListMeasurements(): void {
  const { getBoundingClientRect } = Element.prototype;
  Element.prototype.getBoundingClientRect = function () {
    const rect = getBoundingClientRect.call(this);
    const list = rect.height === 0 && this.closest('[style*="scaleY(-1)"]');
    if (!list) {
      return rect;
    }
    const { top, bottom } = getBoundingClientRect.call(list);
    return new DOMRect(rect.x, top + bottom - rect.y, rect.width, 0);
  };
}
