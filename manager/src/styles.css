@import '@fontsource-variable/inter/wght.css';

@tailwind base;
@tailwind components;
@tailwind utilities;

@layer base {
  body {
    @apply bg-background text-label text-foreground antialiased print:bg-surface;
  }

  :focus-visible {
    @apply outline outline-2 outline-offset-2 outline-accent-text;
  }

  /* The page behind a modal dialog does not scroll. */
  html:has(dialog:modal) {
    overflow: hidden;
  }

  @media (prefers-reduced-motion: reduce) {
    * {
      animation-duration: 0s !important;
      transition-duration: 0s !important;
    }
  }

  @page {
    margin: 14mm;
  }
}

@layer components {
  .text-link {
    @apply rounded-sm font-semibold text-accent-text underline-offset-2 hover:underline;
  }

  .form-control {
    @apply min-h-11 rounded-lg border border-outline bg-surface px-3 text-label text-foreground;
    @apply placeholder:text-muted focus-visible:outline-offset-0 aria-[invalid=true]:border-danger;
  }

  /* Makes the nearest positioned ancestor, such as a table row, the link's hit area. */
  .stretched-link {
    @apply rounded-sm after:absolute after:inset-0;
  }

  /* Text typed by a user: keeps its line breaks and never widens the layout. */
  .user-text {
    font-variant-numeric: normal;
    white-space: pre-wrap;
    overflow-wrap: anywhere;
    unicode-bidi: plaintext;
  }
}

/* MapLibre's stylesheet loads later, so these selectors are more specific than its own. */
#root .maplibregl-ctrl-scale {
  @apply border-foreground bg-surface/80 font-medium font-sans text-[11px] text-foreground;
}

#root .maplibregl-canvas:focus-visible {
  @apply -outline-offset-2;
}
