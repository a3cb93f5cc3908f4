/* The app's frame loads this file too, so no selector may match outside .workbench. */

:where(.workbench) button {
  min-height: 34px;
  padding: 0 14px;
  border: 0;
  border-radius: 20px;
  background: var(--primaryTint);
  color: var(--primary);
  font-size: 12px;
  cursor: pointer;
}
:where(.workbench) button:hover:enabled {
  filter: brightness(0.94);
}
:where(.workbench) button:disabled {
  background: var(--divider);
  color: var(--textMuted);
  cursor: default;
}
:where(.workbench) button[aria-pressed='true'],
:where(.workbench) button[aria-selected='true'] {
  background: var(--primary);
  color: var(--onDark);
}

:where(.workbench) input {
  flex: 1;
  min-width: 0;
  height: 36px;
  padding: 0 14px;
  border: 1px solid var(--outline);
  border-radius: 18px;
  font: inherit;
}
:where(.workbench) output {
  color: var(--accentText);
  font-size: 20px;
  letter-spacing: 2px;
  user-select: all;
}
:where(.workbench) [role='alert'] {
  flex-basis: 100%;
  color: var(--error);
}

.section {
  padding: 16px 18px 8px;
  border-radius: 16px;
  background: var(--surface);
}
.section h2 {
  color: var(--primary);
  font-size: 15px;
}
.hint {
  padding: 2px 0 8px;
  color: var(--textMuted);
}
.detail {
  color: var(--textMuted);
  font-size: 12px;
  overflow-wrap: anywhere;
}

.row,
.choice {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px;
  padding: 10px 0;
}
:is(.row, .choice) + :is(.row, .choice) {
  border-top: 1px solid var(--divider);
}
.choice .title {
  flex-basis: 100%;
}
.text {
  display: flex;
  flex: 1;
  flex-direction: column;
  min-width: 120px;
}
.options {
  display: flex;
  flex-wrap: wrap;
  gap: 6px;
}

.notice {
  position: sticky;
  bottom: 0;
  padding: 2px 18px;
  border: 1px solid var(--warning);
  border-radius: 16px;
  background: var(--warningTint);
}
