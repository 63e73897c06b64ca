<!doctype html>
<html lang="{{ language }}">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>{% block title %}{% endblock %} · Ahí Viene</title>
    <style>
      body { max-width: 40rem; margin: 0 auto; padding: 1.5rem 1.25rem 4rem; }
      body { font: 1rem/1.55 system-ui, sans-serif; color: #1c1c1e; background: #f2efe9; }
      header { display: flex; justify-content: space-between; }
      h1 { margin-top: 2rem; font-size: 2rem; line-height: 1.2; }
      h2 { margin: 2rem 0 0.5rem; font-size: 1.2rem; }
      li { margin: 0.4rem 0; }
      a { color: #0059cc; }
      @media (prefers-color-scheme: dark) {
        body { color: #f2f2f7; background: #14161f; }
        a { color: #6cb2ff; }
      }
    </style>
  </head>
  <body>
    <header>
      <strong>Ahí Viene</strong>
      {% if language == "es" %}
      <a href="?lang=en" lang="en">English</a>
      {% else %}
      <a href="?lang=es" lang="es">Español</a>
      {% endif %}
    </header>
    <main>
      <h1>{{ self.title() }}</h1>
      {% block content %}{% endblock %}
    </main>
  </body>
</html>
