<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Cardlark mailbox</title>
    <style>
      body { max-width: 820px; margin: 32px auto; padding: 0 16px; font: 16px/1.5 system-ui, sans-serif; color: #1f2433; }
      details { margin: 12px 0; border: 1px solid #d5d9e3; border-radius: 8px; }
      summary { padding: 12px 16px; cursor: pointer; }
      summary span { color: #596075; }
      iframe { width: 100%; height: 420px; border: 0; border-top: 1px solid #d5d9e3; }
    </style>
  </head>
  <body>
    <h1>Cardlark mailbox</h1>
    {% for message in messages %}
    <details {% if loop.first %}open{% endif %}>
      <summary><strong>{{ message.subject }}</strong> <span>to {{ message.to }}</span></summary>
      <iframe sandbox title="{{ message.subject }}" srcdoc="{{ message.html }}"></iframe>
    </details>
    {% else %}
    <p>No mail yet. Ask for a sign-in code in the app, then reload this page.</p>
    {% endfor %}
  </body>
</html>
