/*
 * A phone keeps a covered screen laid out. The browser's stack takes its size away, and a list whose rows have no
 * height finds room for every one of them.
 */
[aria-hidden="true"][style*="display: none"] {
  display: flex !important;
  visibility: hidden;
}
