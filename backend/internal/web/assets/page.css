@font-face {
  font-family: Lexend;
  font-weight: 400;
  font-display: swap;
  src: url(lexend-400.ttf);
}
@font-face {
  font-family: Lexend;
  font-weight: 600;
  font-display: swap;
  src: url(lexend-600.ttf);
}

:root {
  --background: #f4f8f6;
  --surface: #ffffff;
  --surface-variant: #e9f1ed;
  --divider: #dce6e1;
  --outline: #77879b;
  --text: #14243b;
  --text-secondary: #53637a;
  --primary: #0b7356;
  --on-primary: #ffffff;
  --hero-start: #14243b;
  --hero-end: #0a5142;
  --hero-accent: #77f3bb;
  --on-hero: #eaf2f0;
}

@media (prefers-color-scheme: dark) {
  :root {
    --background: #0d1726;
    --surface: #172740;
    --surface-variant: #203350;
    --divider: #273b59;
    --outline: #7d90aa;
    --text: #eaf2f0;
    --text-secondary: #a3b3c7;
    --primary: #77f3bb;
    --on-primary: #0d1726;
  }
}

* {
  box-sizing: border-box;
  margin: 0;
}
body {
  background: var(--background);
  color: var(--text);
  font:
    1rem/1.375 Lexend,
    system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}
main,
.stack,
.card {
  display: flex;
  flex-direction: column;
  gap: 12px;
}
main {
  max-width: 30rem;
  min-height: 100dvh;
  margin: auto;
  padding: 20px;
}
h1 {
  font-size: 1.75rem;
  line-height: 1.215;
  font-weight: 600;
}
h2 {
  font-size: 1.125rem;
  line-height: 1.333;
  font-weight: 600;
}
ul {
  display: grid;
  gap: 8px;
  padding-left: 20px;
}
li::marker {
  color: var(--primary);
}
blockquote {
  font-size: 1.125rem;
  white-space: pre-wrap;
}
footer {
  margin-top: auto;
  color: var(--text-secondary);
  font-size: 0.75rem;
  line-height: 1.333;
  text-align: center;
}
:focus-visible {
  outline: 2px solid var(--primary);
  outline-offset: 2px;
}
.secondary {
  color: var(--text-secondary);
  font-size: 0.875rem;
  line-height: 1.43;
}

.brand {
  display: flex;
  align-items: center;
  gap: 8px;
  margin-bottom: 4px;
  font-size: 1.125rem;
  font-weight: 600;
}
.brand rect {
  fill: var(--hero-end);
}
.brand path {
  fill: var(--hero-accent);
}

.hero {
  position: relative;
  isolation: isolate;
  overflow: hidden;
  padding: 24px 20px 32px;
  border-radius: 28px;
  background: linear-gradient(150deg, var(--hero-start), var(--hero-end));
  color: var(--on-hero);
}
.hero.closed {
  --hero-end: #24455f;
  --hero-accent: #a9d4f0;
}
.hero p {
  margin-top: 12px;
}
.waves {
  position: absolute;
  inset: auto 0 0;
  z-index: -1;
  width: 100%;
  height: 90px;
  fill: var(--hero-accent);
  fill-opacity: 0.08;
}

.card {
  padding: 16px;
  border: 1px solid var(--divider);
  border-radius: 20px;
  background: var(--surface);
}

.button {
  display: grid;
  place-items: center;
  min-height: 52px;
  padding: 8px 20px;
  border: 1px solid var(--outline);
  border-radius: 26px;
  background: none;
  color: var(--text);
  font: inherit;
  font-weight: 600;
  text-align: center;
  text-decoration: none;
  cursor: pointer;
}
.button:active {
  opacity: 0.7;
}
.button.plain {
  min-height: 48px;
  border: 0;
  color: var(--primary);
}
.button.option {
  flex: auto;
  min-height: 48px;
  padding: 8px 12px;
  border: 0;
  border-radius: 16px;
  background: var(--surface-variant);
  font-size: 0.875rem;
}
.button.primary,
.button[aria-pressed='true'] {
  border: 0;
  background: var(--primary);
  color: var(--on-primary);
}
.answers {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
}

summary {
  padding: 13px 0;
  margin: -8px 0;
  color: var(--primary);
  font-weight: 600;
  cursor: pointer;
}
details form {
  margin-top: 12px;
}
.times {
  display: flex;
  flex-wrap: wrap;
  gap: 12px;
}
.times label {
  flex: 1 1 8rem;
}
label {
  display: grid;
  gap: 4px;
  color: var(--text-secondary);
  font-size: 0.875rem;
}
input,
select {
  width: 100%;
  min-height: 48px;
  padding: 0 12px;
  border: 1px solid var(--outline);
  border-radius: 16px;
  background: var(--surface);
  color: var(--text);
  font: inherit;
  font-size: 1rem;
}
