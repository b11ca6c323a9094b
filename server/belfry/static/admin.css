.top-bar {
  border-bottom: 1px solid var(--divider);
  background: var(--surface);
}

.top-bar-content,
.page {
  width: min(100% - 28px, 1000px);
  margin-inline: auto;
}

.top-bar-content,
.top-bar nav,
.brand,
.account,
.chips,
.split,
.row {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px 12px;
}

.top-bar-content {
  justify-content: space-between;
  padding-block: 10px;
}

.brand {
  color: var(--text-primary);
  font-size: 1.25rem;
  font-weight: 800;
  text-decoration: none;
}

.top-bar nav {
  flex: 1;
  gap: 4px;
  margin-left: 16px;
}

nav a:not(.button) {
  display: inline-flex;
  align-items: center;
  gap: 6px;
  min-height: 44px;
  padding-inline: clamp(10px, 2.5vw, 16px);
  border-radius: 22px;
  color: var(--text-body);
  font-size: 0.875rem;
  text-decoration: none;
}

.top-bar nav a:hover,
.top-bar nav a[aria-current] {
  background: var(--accent-tint);
  color: var(--accent);
}

.chips a {
  border: 1px solid var(--divider);
  background: var(--surface);
}

.count,
nav.chips a[aria-current] {
  border-color: transparent;
  background: var(--accent);
  color: var(--on-accent);
}

.count {
  min-width: 20px;
  padding-inline: 6px;
  border-radius: 10px;
  font-size: 0.75rem;
  line-height: 20px;
  text-align: center;
}

.page {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 16px;
  padding-block: 28px 64px;
}

.split {
  justify-content: space-between;
}

.columns {
  display: grid;
  grid-template-columns: minmax(0, 2fr) minmax(0, 1fr);
  align-items: start;
  gap: 16px;
}

.card.list {
  gap: 0;
  padding-bottom: 8px;
}

.row {
  font-weight: 400;
  text-decoration: none;
}

.list .row {
  padding-block: 12px;
}

.list .row + .row {
  border-top: 1px solid var(--divider);
}

a.row:hover strong {
  color: var(--accent);
}

.row-text {
  display: grid;
  flex: 1 1 180px;
}

.inset {
  display: grid;
  gap: 12px;
  padding: 14px 16px;
  border-radius: 16px;
  background: var(--surface-muted);
}

.group-heading,
h3,
.badge {
  font-size: 0.75rem;
  font-weight: 700;
  letter-spacing: 0.05em;
  text-transform: uppercase;
}

.group-heading,
h3,
dt {
  color: var(--text-muted);
}

.badge {
  display: inline-block;
  padding: 2px 8px;
  border-radius: 8px;
}

.badge + h2 {
  margin-top: 6px;
}

.badge.accent {
  background: var(--accent-tint);
  color: var(--accent);
}

.badge.neutral {
  background: var(--divider);
  color: var(--text-body);
}

blockquote,
.multiline {
  white-space: pre-line;
}

blockquote {
  padding-left: 14px;
  border-left: 3px solid var(--accent);
}

code {
  display: inline-block;
  padding: 2px 6px;
  border-radius: 8px;
  background: var(--surface-muted);
  color: var(--text-primary);
  font-size: 0.875rem;
  user-select: all;
}

dl {
  display: grid;
  grid-template-columns: max-content minmax(0, 1fr);
  gap: 10px 24px;
}

dd {
  color: var(--text-primary);
}

.empty-state {
  display: grid;
  justify-items: center;
  gap: 8px;
  max-width: 380px;
  margin: 56px auto;
  text-align: center;
}

.empty-state img {
  margin-bottom: 12px;
}

.visually-hidden {
  position: absolute;
  width: 1px;
  height: 1px;
  overflow: hidden;
  clip-path: inset(50%);
}

@media (max-width: 820px) {
  .columns {
    grid-template-columns: minmax(0, 1fr);
  }

  .top-bar nav {
    flex-basis: 100%;
    order: 1;
    gap: 0;
    margin-left: 0;
  }

  .account .muted {
    display: none;
  }
}

@media (max-width: 480px) {
  dl {
    display: block;
  }

  dd + dt {
    margin-top: 10px;
  }
}
