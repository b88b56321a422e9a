import escapeHtml from 'escape-html';

export const PAGE_STYLE = `
    :root { color-scheme: light dark; }
    body { max-width: 680px; margin: auto; padding: 16px; font: 16px/1.5 system-ui, sans-serif;
        background: light-dark(#e4ecea, #0d0e0e); color: light-dark(#0d0e0e, white); }
    section { margin: 12px 0; padding: 4px 16px; border-radius: 12px; background: light-dark(white, #1f2937); }
    h2 { font-size: 18px; }
    li { margin: 6px 0; }
    a { color: light-dark(#207665, #78dbc8); }
    label { display: block; margin: 12px 0; }
    input, button { box-sizing: border-box; width: 100%; height: 48px; border-radius: 6px; font: inherit; }
    input { padding: 0 12px; border: 1px solid gray; }
    button { border: 0; background: #be2f5b; color: white; font-weight: bold; cursor: pointer; }
    output { font-weight: bold; }
    [role=alert] { color: light-dark(#be2f5b, #f0789b); }`;

export function layout(title: string, operator: string, bodyHtml: string): string {
    return `<!doctype html>
<html lang="en-GB">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${title} · Hachure</title>
<style>${PAGE_STYLE}</style>
<main>
<h1>${title}</h1>
<p><a href="/">Hachure</a> is run by ${escapeHtml(operator)}, to whom any question about your data should go.</p>
${bodyHtml}
</main>`;
}
