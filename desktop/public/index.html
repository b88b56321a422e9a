<!doctype html>
<html lang="en-GB">
    <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>Hachure</title>
        <link rel="manifest" href="/manifest.webmanifest" />
    </head>
    <body>
        <noscript>Hachure needs JavaScript.</noscript>
        <div id="root"></div>
    </body>
</html>
