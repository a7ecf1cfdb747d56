<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <meta name="robots" content="noindex">
    <title>{% block title %}{% endblock %} · Malmun moderation</title>
    <link rel="icon" href="/console/static/icon.png">
    <link rel="stylesheet" href="/console/static/theme.css">
    <link rel="stylesheet" href="/console/static/console.css">
  </head>
  <body>
    {% block body %}{% endblock %}
  </body>
</html>
