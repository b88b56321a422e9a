@page portrait {
    size: A4 portrait;
    margin: 8mm;
}

@page landscape {
    size: A4 landscape;
    margin: 8mm;
}

.pages {
    color: black;
    font:
        8pt/1.3 DMSans_400Regular,
        sans-serif;
    print-color-adjust: exact;
}

.portrait .paper {
    page: portrait;
    width: 194mm;
    min-height: 280mm;
}

.landscape .paper {
    page: landscape;
    width: 281mm;
    min-height: 193mm;
}

.paper {
    box-sizing: border-box;
    padding: 5mm 5mm 0;
    background: white;
}

.paper + .paper {
    break-before: page;
}

.route-card {
    display: flex;
    flex-direction: column;
    gap: 4mm;
}

.route-card [aria-label='Legs'] {
    display: block;
    column-width: 80mm;
}

.route-card [aria-label='Legs'] > * {
    break-inside: avoid;
}

.map-frame {
    position: relative;
    display: flex;
    outline: 0.2mm solid black;
}

.grid-number {
    position: absolute;
    translate: -50% -50%;
}

.map-footer {
    position: absolute;
    inset: calc(100% + 5.5mm) 0 auto;
    display: grid;
    grid-template-columns: 1fr auto;
    gap: 0.5mm 4mm;
}

.map-footer b {
    font:
        10pt DMSans_700Bold,
        sans-serif;
}

.map-footer small {
    grid-column: span 2;
    font-size: 5.5pt;
}

/* Ten steps of 100 m. */
.scale-bar {
    grid-row: span 2;
    text-align: center;
}

.scale-bar::before {
    content: '';
    display: block;
    height: 1.5mm;
    margin-top: 1mm;
    outline: 0.2mm solid black;
    outline-offset: -0.2mm;
    background: repeating-linear-gradient(90deg, black 0 10%, white 10% 20%);
}

@media screen {
    /* Beside the rail and the side panel, and small enough to show a whole page. */
    .pages {
        --fit: 0.6;
        position: fixed;
        inset: 0 auto auto 488px;
        width: calc((100vw - 488px) / var(--fit));
        height: calc(100vh / var(--fit));
        overflow: auto;
        scale: var(--fit);
        transform-origin: 0 0;
    }

    .paper {
        margin: 14mm auto 22mm;
        box-shadow:
            0 0 0 8mm white,
            0 1mm 3mm 8mm gray;
    }
}

@media screen and (min-width: 1560px) and (min-height: 940px) {
    .pages {
        --fit: 0.8;
    }
}

@media print {
    body:has(.pages) > #root {
        display: none;
    }
}
