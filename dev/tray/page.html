<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Bedside, with a supply tray</title>
    <link rel="icon" href="data:," />
    <style>
      * {
        box-sizing: border-box;
      }
      body {
        display: flex;
        align-items: flex-start;
        gap: 28px;
        margin: 0;
        padding: 0 24px;
        background: #c9d3ec;
        color: #17213c;
        font:
          15px/1.4 system-ui,
          sans-serif;
      }
      iframe {
        position: sticky;
        top: 16px;
        flex: none;
        width: 380px;
        height: min(780px, 100vh - 32px);
        border: 10px solid #17213c;
        border-radius: 28px;
      }
      main {
        flex: 1;
        min-width: 0;
        padding: 16px 0 48px;
      }
      h1 {
        margin: 0;
        font-size: 22px;
      }
      h2 {
        margin: 20px 0 0;
        font-size: 16px;
      }
      p,
      ol {
        margin: 2px 0 8px;
      }
      ol {
        padding-left: 20px;
      }
      section div {
        display: grid;
        grid-template-columns: repeat(auto-fill, minmax(196px, 1fr));
        gap: 8px;
      }
      button {
        display: flex;
        align-items: center;
        gap: 6px 14px;
        padding: 12px 16px;
        border: 0;
        border-radius: 14px;
        background: white;
        color: inherit;
        font: inherit;
        font-size: 13px;
        text-align: left;
        cursor: pointer;
      }
      button:hover,
      button:focus-visible {
        outline: 2px solid #2f4ba6;
      }
      button:active {
        background: #d6e0fb;
      }
      button svg {
        flex: none;
        width: 54px;
      }
      button:not(.code128) b {
        display: block;
      }
      .code128 {
        flex-direction: column;
        justify-content: center;
        text-align: center;
      }
      .code128 svg {
        width: 100%;
        height: 42px;
      }
      @media (max-width: 680px) {
        body {
          display: block;
          padding: 0;
        }
        iframe {
          position: static;
          width: 100%;
          height: 100vh;
          border: 0;
          border-radius: 0;
        }
        main {
          padding: 16px;
        }
      }
    </style>
  </head>
  <body>
    <iframe title="The phone" src="APP_URL" allow="camera; autoplay"></iframe>
    <main>
      <h1>Supply tray</h1>
      <p>
        A click scans a barcode. Everyone here is invented, and each browser window is a phone of its own.
      </p>
      <ol>
        <li>On the phone, tap <b>Single sign-on</b> and choose <b>Amara Okafor</b>.</li>
        <li>Click Rosa Alvarez's <b>Wristband</b>, then one of her <b>Packs</b>.</li>
        <li>Tap <b>Confirm</b>.</li>
      </ol>
      <div id="shelves"></div>
    </main>
    <script type="module">
      const phone = document.querySelector('iframe');
      const shelves = document.querySelector('#shelves');
      let shown = '';

      shelves.addEventListener('click', ({ target }) => {
        const scanned = target.closest('button')?.dataset.code;
        if (scanned) phone.contentWindow.postMessage({ scanned }, phone.src);
      });

      async function restock() {
        const html = await fetch('/shelves').then(
          (reply) => reply.text(),
          () => '',
        );
        if (html && html !== shown) shelves.innerHTML = shown = html;
        setTimeout(restock, 2000);
      }
      restock();
    </script>
  </body>
</html>
