.stack {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 16px;
  align-content: start;
}

.field-grid {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(max(min(220px, 100%), 40%), 1fr));
  gap: 16px;
}

.field {
  display: grid;
  gap: 6px;
  align-content: start;
}

.field.wide {
  grid-column: 1 / -1;
}

.field label {
  color: var(--text-primary);
  font-size: 0.875rem;
  font-weight: 600;
}

.field .muted {
  font-weight: 400;
}

.field-error {
  color: var(--danger);
  font-size: 0.875rem;
  font-weight: 500;
}

input,
select,
textarea {
  width: 100%;
  min-height: 48px;
  padding: 10px 14px;
  border: 1px solid var(--control-border);
  border-radius: 12px;
  background: var(--surface);
  color: var(--text-primary);
  font: inherit;
}

/* The gradients draw a chevron. */
select {
  padding-right: 40px;
  background-image:
    linear-gradient(45deg, transparent 50%, var(--text-muted) 50%),
    linear-gradient(135deg, var(--text-muted) 50%, transparent 50%);
  background-position:
    right 22px center,
    right 16px center;
  background-repeat: no-repeat;
  background-size: 6px 6px;
  appearance: none;
}

textarea {
  resize: vertical;
}

::placeholder {
  color: var(--text-muted);
}

[aria-invalid='true'] {
  border: 2px solid var(--danger);
  outline-color: var(--danger-tint);
  outline-offset: 0;
}

.checkbox {
  display: flex;
  gap: 12px;
  padding: 14px 16px;
  border: 1px solid var(--divider);
  border-radius: 16px;
  cursor: pointer;
}

.checkbox:has(:checked) {
  border-color: var(--accent);
  background: var(--accent-tint);
}

.checkbox input {
  flex: none;
  width: 24px;
  height: 24px;
  min-height: 0;
  accent-color: var(--accent);
}

.button.compact {
  min-height: 44px;
  padding: 6px 18px;
  border-radius: 22px;
  font-size: 0.875rem;
}

.buttons {
  display: flex;
  flex-wrap: wrap;
  justify-content: flex-end;
  gap: 12px;
}

.confirmation[open] {
  flex-basis: 100%;
}

.confirmation form {
  justify-items: start;
  gap: 12px;
  margin-top: 12px;
}

.confirmation .button {
  overflow-wrap: anywhere;
}

.search {
  display: flex;
  gap: 12px;
}

.search input {
  border-radius: 16px;
}
