.dev-page {
    display: flex;
    flex: 1;
    min-width: 0;
    height: 100%;
    background: #16282f;
}
.stage {
    display: flex;
    flex: 1;
    min-width: 0;
    align-items: center;
    justify-content: center;
}
.handset {
    display: flex;
    width: 100%;
    height: 100%;
    overflow: clip;
}
.handset.phone {
    width: 390px;
    height: min(844px, 100% - 32px);
    border-radius: 20px;
    box-shadow: 0 0 0 6px #0a1417;
}

/* Top tabs lie side by side, and a browser would scroll between them to follow the focus. */
.handset div:has(> [role='tablist']) {
    overflow: clip;
}

.panel {
    box-sizing: border-box;
    width: 320px;
    padding: 8px 20px 24px;
    overflow-y: auto;
    background: #0f1d22;
    color: #e4ecea;
    font:
        14px/1.45 DMSans_400Regular,
        sans-serif;
    color-scheme: dark;
    accent-color: #78dbc8;
}
.panel header,
.panel label {
    display: flex;
    align-items: center;
    justify-content: space-between;
    gap: 12px;
    margin: 6px 0;
}
.panel h1,
.panel h2 {
    font:
        18px DMSans_700Bold,
        sans-serif;
}
.panel h2 {
    margin: 16px 0 8px;
    padding-top: 14px;
    border-top: 1px solid #264653;
    color: #78dbc8;
    font-size: 14px;
}
.panel p {
    margin: 6px 0;
    overflow-wrap: anywhere;
    white-space: pre-line;
}
.panel small {
    color: #a9b8bc;
}
.panel a {
    color: #78dbc8;
}
.panel code {
    user-select: all;
}
.panel button,
.panel select,
.panel-handle {
    padding: 7px 10px;
    border: 0;
    border-radius: 6px;
    background: #264653;
    color: #fff;
    font: inherit;
    cursor: pointer;
}
.panel select,
.panel input[type='range'] {
    width: 160px;
}
.panel .actions {
    display: flex;
    flex-wrap: wrap;
    gap: 6px;
    margin: 8px 0;
}
.panel-handle {
    position: fixed;
    top: 40%;
    left: 0;
    z-index: 1;
    padding: 10px 2px;
    border-radius: 0 6px 6px 0;
    font: 11px sans-serif;
    opacity: 0.7;
    writing-mode: vertical-rl;
}

@media (max-width: 799px) {
    .handset.phone {
        width: 100%;
        height: 100%;
        border-radius: 0;
    }
    .panel {
        position: fixed;
        inset: 0 0 0 auto;
        z-index: 1;
        max-width: 100%;
    }
}
