<!doctype html>
<html lang="{{ language }}">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <meta name="robots" content="noindex">
  <title>{{ translate("linkPage:title") }}</title>
  <style nonce="{{ nonce }}">
    body { display: grid; min-height: 100vh; margin: 0; place-items: center; background: #0B0B0D; color: #F6F3EE; font: 1rem/1.55 Roboto, system-ui, sans-serif }
    main { max-width: 22rem; padding: 24px 16px; text-align: center }
    svg { width: 104px }
    h1 { margin: 8px 0 12px; font: bold 2rem/1.2 Georgia, serif }
    p { color: #ABA8A3 }
    a { display: block; margin: 24px 0 32px; padding: 14px; border-radius: 10px; background: #C22B2B; color: #FFFFFF; font-size: 1.06rem; font-weight: 600; text-decoration: none }
    a:active { opacity: .8 }
    code { display: block; padding: 16px 4px; border-radius: 14px; background: #12303B; color: #62D0F5; font: bold 1.3rem Menlo, Consolas, monospace; user-select: all }
  </style>
</head>
<body>
  <main>
    <div aria-hidden="true">{% include "logo.svg" %}</div>
    <h1>{{ translate("linkPage:title") }}</h1>
    <p id="incomplete-link">{{ translate("linkPage:incompleteLink") }}</p>
    <div id="complete-link" hidden>
      <p>{{ translate("linkPage:body") }}</p>
      <a id="app-link">{{ translate("linkPage:action") }}</a>
      <p>{{ translate("mail:codeHint") }}</p>
      <code id="token"></code>
    </div>
  </main>
  <script nonce="{{ nonce }}">
    // The token is in the fragment, which browsers send to no server, so it reaches no access log.
    const token = location.hash.slice(1);
    if (/^[A-Z2-7]{4}(-[A-Z2-7]{4}){3}$/.test(token)) {
      document.getElementById("app-link").href = "sheaf://sign-in?token=" + token;
      document.getElementById("token").textContent = token;
      document.getElementById("complete-link").hidden = false;
      document.getElementById("incomplete-link").hidden = true;
    }
  </script>
</body>
</html>
