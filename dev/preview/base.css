@import '@fontsource/roboto/latin-400.css';
@import '@fontsource/roboto/latin-500.css';
@import '@fontsource/roboto/latin-600.css';
@import '@fontsource/roboto/latin-700.css';
@import '@fontsource/roboto/latin-800.css';

:root {
  color-scheme: light dark;
  --background: light-dark(#f0f2f8, #070a18);
  --surface: light-dark(#ffffff, #11152b);
  --surface-variant: light-dark(#ebeef6, #212748);
  --outline: light-dark(rgb(20 26 60 / 10%), rgb(140 152 255 / 16%));
  --on-surface: light-dark(#12162b, #f3f5ff);
  --on-surface-variant: light-dark(#565e7a, #a6aed2);
  --primary: light-dark(#4652d0, #5964de);
  --primary-container: light-dark(#e6e8fb, #283070);
  --on-primary-container: light-dark(#3843b8, #b4bbff);
}

html,
body,
#root {
  height: 100%;
  margin: 0;
}

body {
  background: var(--background);
  color: var(--on-surface);
  font:
    14px/20px Roboto,
    sans-serif;
  -webkit-font-smoothing: antialiased;
}
