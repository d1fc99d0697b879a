<!doctype html>
<html lang="en">
    <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>Forkflip preview</title>
        <link rel="icon" href="/static/app-icon.svg" />
        <link rel="stylesheet" href="/static/preview.css" />
    </head>
    <body>
        <div id="root"></div>
        <script src="/dev/preview/index.bundle?platform=web&dev=true&lazy=false"></script>
    </body>
</html>
