@import 'tailwindcss' source('..');

:root {
  color-scheme: light dark;
  --background: #f7f1e7;
  --bar: #fffcf6;
  --card: #fffdf9;
  --muted: #efe5d5;
  --foreground: #24180c;
  --muted-foreground: #68583f;
  --accent: #8f4f00;
  --border: #e4d8c4;
  --input: #94836a;
  --success: #136c3e;
  --warning: #7d5700;
  --danger: #b3261e;
  --info: #1a58b0;

  @media (prefers-color-scheme: dark) {
    --background: #130d08;
    --bar: #1a120b;
    --card: #221810;
    --muted: #302317;
    --foreground: #f3eadc;
    --muted-foreground: #b3a48f;
    --accent: #f2a93b;
    --border: #382a1d;
    --input: #7d6c57;
    --success: #4cd08a;
    --warning: #ffc857;
    --danger: #ff8275;
    --info: #7db5ff;
  }
}

@theme inline {
  --color-*: initial;
  --color-background: var(--background);
  --color-bar: var(--bar);
  --color-card: var(--card);
  --color-muted: var(--muted);
  --color-foreground: var(--foreground);
  --color-muted-foreground: var(--muted-foreground);
  --color-accent: var(--accent);
  --color-primary: #f2a93b;
  --color-primary-foreground: #1d1203;
  --color-border: var(--border);
  --color-input: var(--input);
  --color-success: var(--success);
  --color-warning: var(--warning);
  --color-danger: var(--danger);
  --color-info: var(--info);
  --color-scrim: #130d08b3;
  --color-plate-road: #136c3e;
  --color-plate-rest-area: #1a58b0;
  --color-plate-foreground: #ffffff;
  --font-sans: 'Plus Jakarta Sans Variable', system-ui, sans-serif;

  /* The common paddings and gaps do not grow with the text, which leaves large text more room on a phone. */
  --padding-3: 12px;
  --padding-4: 16px;
  --padding-5: 20px;
  --padding-6: 24px;
  --gap-3: 12px;
}

/* As many equal columns as fit, each at least that many spacing units wide. Follows the text size. */
@utility grid-fit-* {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(100%, --spacing(--value(integer))), 1fr));
}

@layer base {
  * {
    @apply border-border;
    /* Plus Jakarta Sans has a narrow space, which pixel rounding narrows further at small sizes. */
    text-rendering: geometricPrecision;
    word-spacing: 0.06em;
  }

  html {
    /* Keeps a focused field clear of a form's sticky buttons. */
    @apply scroll-pb-24;
  }

  body {
    @apply bg-background text-foreground wrap-break-word antialiased;
  }

  :focus-visible {
    @apply outline-accent outline-2 outline-offset-2;
  }

  button:enabled,
  summary {
    @apply cursor-pointer;
  }
}
