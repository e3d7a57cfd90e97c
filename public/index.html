<!doctype html>
<html lang="en">
    <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
        <meta name="color-scheme" content="dark" />
        <meta name="theme-color" content="#09091A" />
        <link rel="icon" href="/favicon.png" />
        <title>Rouse</title>
        <style>
            html,
            body,
            #root {
                height: 100%;
                margin: 0;
                overflow: hidden;
                background: #09091a;
                scrollbar-color: #62668c transparent;
            }
            #root {
                display: flex;
            }
            body :focus-visible {
                outline: 2px solid #c9a8f0;
                outline-offset: 2px;
            }
        </style>
    </head>
    <body>
        <div id="root"></div>
    </body>
</html>
