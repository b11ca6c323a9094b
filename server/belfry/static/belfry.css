/* The colours and radii are those of the app's src/theme. */
:root {
  color-scheme: light dark;
  --background: #fafafa;
  --surface: #ffffff;
  --surface-muted: #f3f4f6;
  --divider: #e5e7eb;
  --card-border: #f3f4f6;
  --control-border: #848a97;
  --text-primary: #1a1a1a;
  --text-body: #4b5563;
  --text-muted: #5f6675;
  --accent: #c81e63;
  --accent-tint: #ffe8f0;
  --link: #7e36d4;
  --link-tint: #f3e8ff;
  --gradient-start: #d6246e;
  --gradient-end: #8b3fe0;
  --on-accent: #ffffff;
  --success: #166534;
  --success-tint: #dcfce7;
  --warning: #92400e;
  --warning-tint: #fef3c7;
  --danger: #b91c1c;
  --danger-tint: #fee2e2;
  --info: #4338ca;
  --info-tint: #e0e7ff;
  --card-shadow: 0 4px 12px rgb(120 110 140 / 8%);
}

@media (prefers-color-scheme: dark) {
  :root {
    --background: #121016;
    --surface: #1e1b24;
    --surface-muted: #2a2632;
    --divider: #38333f;
    --card-border: #38333f;
    --control-border: #7f7a8c;
    --text-primary: #f5f3f7;
    --text-body: #d3cfdb;
    --text-muted: #aba6b8;
    --accent: #ff85ac;
    --accent-tint: #3d1f2d;
    --link: #c9a0ff;
    --link-tint: #2f2347;
    --gradient-start: #ff6596;
    --gradient-end: #b66dff;
    --on-accent: #1a0b14;
    --success: #6ee7a8;
    --success-tint: #12301f;
    --warning: #fcd34d;
    --warning-tint: #38290c;
    --danger: #fca5a5;
    --danger-tint: #3f1a1c;
    --info: #b4befe;
    --info-tint: #232650;
    --card-shadow: none;
  }
}

* {
  box-sizing: border-box;
  margin: 0;
}

body {
  background: var(--background);
  color: var(--text-body);
  font: 1rem/1.5 Inter, system-ui, sans-serif;
  overflow-wrap: anywhere;
}

body::before {
  content: '';
  display: block;
  height: 3px;
  background: linear-gradient(90deg, #ff6596, #b66dff, #6dc8ff);
}

h1,
h2,
h3,
strong {
  color: var(--text-primary);
}

h1 {
  font-size: 1.75rem;
  font-weight: 800;
  letter-spacing: -0.02em;
  line-height: 1.2;
}

h2 {
  font-size: 1.125rem;
}

a {
  color: var(--link);
  font-weight: 600;
}

:focus-visible {
  outline: 3px solid var(--link);
  outline-offset: 2px;
}

.overline {
  color: var(--accent);
  font-size: 0.75rem;
  font-weight: 800;
  letter-spacing: 0.08em;
  text-transform: uppercase;
}

.muted {
  color: var(--text-muted);
  font-size: 0.875rem;
}

.card,
.panel {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 16px;
  padding: clamp(16px, 4vw, 24px);
  border: 1px solid var(--card-border);
  border-radius: 20px;
  background: var(--surface);
  box-shadow: var(--card-shadow);
}

.panel {
  width: min(100% - 28px, 440px);
  margin: 10vh auto 32px;
  padding: clamp(20px, 6vw, 32px);
}

.button {
  display: inline-flex;
  align-items: center;
  justify-content: center;
  min-height: 48px;
  padding: 8px 22px;
  border: 0;
  border-radius: 16px;
  background: linear-gradient(90deg, var(--gradient-start), var(--gradient-end));
  color: var(--on-accent);
  font: inherit;
  font-weight: 700;
  text-align: center;
  text-decoration: none;
  overflow-wrap: normal;
  cursor: pointer;
}

.button:hover {
  filter: brightness(0.96);
}

.button:active {
  transform: scale(0.98);
}

.button.secondary {
  border: 1px solid var(--divider);
  background: var(--surface);
  color: var(--text-primary);
}

.button.destructive {
  background: var(--danger-tint);
  color: var(--danger);
}

.notice {
  padding: 12px 16px;
  border-radius: 12px;
  font-size: 0.9375rem;
  font-weight: 500;
}

.info {
  background: var(--info-tint);
  color: var(--info);
}

.success {
  background: var(--success-tint);
  color: var(--success);
}

.warning {
  background: var(--warning-tint);
  color: var(--warning);
}

.danger {
  background: var(--danger-tint);
  color: var(--danger);
}
