<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Sulear inbox</title>
    <link rel="icon" href="data:," />
    <style>
      :root {
        color-scheme: light dark;
        --muted: light-dark(#5c5f66, #a4a8b0);
        background: light-dark(#f4f4f2, #121315);
        color: light-dark(#16171a, #f2f2f0);
        font:
          16px/1.5 system-ui,
          sans-serif;
      }
      body {
        max-width: 40rem;
        margin: 0 auto;
        padding: 2rem 1rem;
        overflow-wrap: anywhere;
      }
      h1,
      h2,
      p {
        margin: 0;
      }
      h1 {
        font-size: 1.75rem;
        letter-spacing: -0.02em;
      }
      h2 {
        font-size: 1.125rem;
      }
      .note {
        color: var(--muted);
        font-size: 0.875rem;
      }
      .card {
        margin-top: 1rem;
        padding: 1.25rem;
        border-radius: 1rem;
        background: light-dark(#fff, #1e2023);
      }
      .text {
        margin-top: 0.75rem;
        white-space: pre-wrap;
      }
    </style>
  </head>
  <body>
    <header>
      <h1>Inbox</h1>
      <p class="note">Mail that Sulear sends in development arrives here and goes no further.</p>
    </header>
    <p class="card" role="status" hidden></p>
    <main></main>
    <template>
      <article class="card">
        <h2></h2>
        <p class="note"></p>
        <p class="text"></p>
      </article>
    </template>
    <script type="module">
      const status = document.querySelector('[role=status]');
      let shown;

      function card({ to, subject, text, receivedAt }) {
        const article = document.querySelector('template').content.cloneNode(true);
        const time = new Date(receivedAt).toLocaleTimeString();
        article.querySelector('h2').textContent = subject;
        article.querySelector('.note').textContent = `To ${to} at ${time}`;
        article.querySelector('.text').textContent = text.trim();
        return article;
      }

      function say(text) {
        status.textContent = text;
        status.hidden = !text;
      }

      async function refresh() {
        try {
          const json = await (await fetch('/messages?limit=50')).text();
          const messages = JSON.parse(json);
          say(messages.length ? '' : 'No mail yet. Sign in to the app with any address.');
          // Drawing unchanged mail again would drop the reader's selection.
          if (json !== shown) {
            document.querySelector('main').replaceChildren(...messages.map(card));
            shown = json;
          }
        } catch {
          say('The inbox is not running. Start it with "make up".');
        }
        setTimeout(refresh, 1000);
      }

      refresh();
    </script>
  </body>
</html>
