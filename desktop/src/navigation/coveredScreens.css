/*
 * A screen under another keeps its size, as on a phone. React Navigation gives it `display: none`,
 * where FlashList measures every row at no height, and so draws them all and loses its place.
 */
[aria-hidden='true'][style*='display: none'] {
    display: flex !important;
    visibility: hidden;
    content-visibility: hidden;
}
