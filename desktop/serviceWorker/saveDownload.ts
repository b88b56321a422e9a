/**
 * Answers a form with a file from the API, which the browser then streams to disk. A plain link
 * could not carry the session's token.
 */
export async function saveDownload(request: Request): Promise<Response> {
    const form = await request.formData();
    const response = await fetch(String(form.get('url')), {
        mode: 'same-origin',
        headers: { Authorization: `Bearer ${form.get('token')}` },
    }).catch(() => null);
    // With no content the browser stays on the app's page.
    if (!response?.ok) return new Response(null, { status: 204 });

    const headers = new Headers(response.headers);
    const fileName = encodeURIComponent(String(form.get('fileName')));
    headers.set('Content-Disposition', `attachment; filename*=UTF-8''${fileName}`);
    return new Response(response.body, { headers });
}
