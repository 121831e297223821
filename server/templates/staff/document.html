<!doctype html>
<html lang="ja">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <meta name="robots" content="noindex">
  <title>{% block title %}{% endblock %} | Tonaseki スタッフコンソール</title>
  <link rel="icon" href="/staff/assets/logo.svg">
  <link rel="stylesheet" href="/staff/assets/theme.css">
  <link rel="stylesheet" href="/staff/assets/console.css">
</head>
<body>
{% block body %}{% endblock %}
</body>
</html>
