{% extends "staff/document.html" %}

{% block title %}ログイン{% endblock %}

{% block body %}
<main class="dialog card stack">
  <img src="/staff/assets/logo.svg" alt="Tonaseki" width="56" height="56">
  <h1>スタッフコンソール</h1>
  {% if let Some(status) = error_status %}<p class="banner danger" role="alert">{{ status.format_label() }}</p>{% endif %}
  <form class="stack" method="post" action="/staff/login">
    <label class="field">メールアドレス
      <input name="email" value="{{ email }}" inputmode="email" autocomplete="username" autocapitalize="none" required autofocus>
    </label>
    <label class="field">パスワード
      <input name="password" type="password" autocomplete="current-password" required>
    </label>
    <button class="button primary">ログイン</button>
  </form>
</main>
{% endblock %}
