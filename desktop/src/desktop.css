body {
    margin: 0;
}

#root {
    display: flex;
    height: 100vh;
    min-width: 800px;
    overflow: hidden;
}

@media (hover: hover) {
    :is([role='button'], [role='tab'], [role='radio'], [role='switch'], [role='link']):hover:not(
            [aria-disabled='true']
        ) {
        filter: contrast(0.85);
    }
}

/* A tab that is out of sight must be out of the Tab key's reach too. */
main [aria-hidden='true']:has(button, input, [tabindex]) {
    visibility: hidden;
}

/* Two rings, so that one shows on slate and the other on paper. */
:focus-visible:not(input) {
    outline: 2px solid black;
    outline-offset: -2px;
    box-shadow: inset 0 0 0 4px white;
}

/* Marks where Enter clicks. */
.map:focus-visible::after {
    content: '';
    position: absolute;
    inset: calc(50% - 12px);
    border: 2px solid black;
    border-radius: 50%;
    outline: 2px solid white;
    pointer-events: none;
}

.popup-menu {
    overflow: visible;
    margin: 0;
    padding: 0;
    border: 0;
    background: none;
}

.popup-menu button:is(:hover, :focus-visible) {
    margin-inline: -10px;
    padding-inline: 10px;
    border-radius: 6px;
    background: rgb(128 128 128 / 15%);
}

/* Shown before the app and its theme have loaded, in the colours of its splash screen. */
.tab-message {
    position: fixed;
    inset: 0;
    display: grid;
    place-content: center;
    justify-items: center;
    padding: 16px;
    background: #264653;
    color: white;
    font:
        16px/1.4 system-ui,
        sans-serif;
    text-align: center;
}

.tab-message button {
    height: 48px;
    margin-top: 12px;
    padding: 0 24px;
    border: 0;
    border-radius: 6px;
    background: #78dbc8;
    color: #264653;
    font: inherit;
    font-weight: bold;
    cursor: pointer;
}
