/** A power symbol that shines like a rising sun. Strokes on a square of 100. */
export const LOGO = {
    strokeWidth: 7.5,
    symbol: 'M35.6 41.5A23 23 0 1 0 64.4 41.5M50 32V57',
    rayWidth: 5.5,
    rays: 'M50 12V19M25.5 18.5L29 24.6M74.5 18.5L71 24.6M9.5 36L15.6 39.5M90.5 36L84.4 39.5',
};
