/* The app's frame loads this file too, so no selector may match outside .workbench. */

.workbench {
  display: flex;
  flex: 1;
  justify-content: center;
  gap: 40px;
  min-width: 0;
  background: var(--primaryTint);
  color: var(--text);
  font:
    13px/1.45 Montserrat_500Medium,
    sans-serif;
}

.workbench * {
  box-sizing: border-box;
  margin: 0;
}

:where(.workbench) h1,
:where(.workbench) h2,
:where(.workbench) button,
:where(.workbench) output,
.title {
  font-family: Montserrat_700Bold, sans-serif;
  font-weight: normal;
}

:where(.workbench) main .notice {
  position: absolute;
  inset: 80px 24px auto;
}

:where(.workbench) main {
  position: relative;
  display: flex;
  align-items: center;
  padding: 16px 0;
}

:where(.workbench) main iframe {
  width: 410px;
  height: 100%;
  max-height: 864px;
  border: 10px solid var(--dark);
  border-radius: 36px;
  background: var(--surface);
  box-shadow: 0 16px 48px rgb(27 43 91 / 25%);
}

.panel {
  display: flex;
  flex: 0 1 560px;
  flex-direction: column;
  gap: 14px;
  min-width: 0;
  padding: 20px 16px 0 0;
}
.panel header {
  display: flex;
  align-items: center;
  gap: 12px;
}
.panel h1 {
  color: var(--primary);
  font-size: 18px;
}

:where(.workbench) [role='tablist'] {
  display: flex;
  padding: 4px;
  border-radius: 24px;
  background: var(--surface);
}
:where(.workbench) [role='tab'] {
  flex: auto;
  min-height: 38px;
  padding: 0 4px;
  background: none;
  color: var(--textMuted);
}
:where(.workbench) [role='tabpanel'] {
  display: flex;
  flex-direction: column;
  gap: 12px;
  padding-bottom: 16px;
  overflow-y: auto;
  scrollbar-width: thin;
}

.panelToggle {
  display: none;
}

@media (width < 880px) {
  :where(.workbench) main {
    flex: 1;
    padding: 0;
  }
  :where(.workbench) main iframe {
    width: 100%;
    max-height: none;
    border: 0;
    border-radius: 0;
  }
  .panel {
    position: fixed;
    inset: 0;
    padding: 16px 12px 0;
    background: var(--primaryTint);
  }
  [data-panel-open='false'] .panel {
    display: none;
  }
  .panelToggle {
    position: fixed;
    top: 45%;
    right: 0;
    display: block;
    min-height: 0;
    padding: 12px 1px;
    border-radius: 8px 0 0 8px;
    background: var(--primary);
    color: var(--onDark);
    font-size: 11px;
    writing-mode: vertical-rl;
  }
}
