@import 'pdfjs-dist/legacy/web/pdf_viewer.css';

/* The page is transparent, so that the app's background shows between sheets in both themes. */
:root {
  color-scheme: normal;
}

body {
  margin: 0;
}

#container {
  position: absolute;
  inset: 0;
  overflow: auto;
  touch-action: pan-x pan-y;
}

/* Lets the end of the last sheet scroll clear of the app's floating controls. */
.pdfViewer {
  padding-bottom: 96px;
}

/* The icon of a sticky note is an image file that the page does not embed. */
.textAnnotation img {
  display: none;
}
