{% extends "staff/layout.html" %}
{% import "staff/macros.html" as macros %}

{% block title %}ユーザー{% endblock %}
{% block users_tab %}aria-current="page"{% endblock %}

{% block content %}
<h1>ユーザーを探す</h1>
<form class="card row bottom-aligned" role="search">
  <label class="field grow">ニックネーム・メールアドレス・ユーザーID（完全一致）
    <input name="search" type="search" value="{{ search }}" required>
  </label>
  <button class="button primary">検索</button>
</form>

{% if !search.is_empty() %}
<ul class="card list">
  {% for user in page.items %}
  <li class="row">
    {% if let Some(url) = user.thumbnail_url %}<img class="avatar" src="{{ url }}" alt="">{% endif %}
    <div class="grow">
      <p><strong>{{ macros::link_user(user.id, user.nickname) }}</strong></p>
      <p class="muted">{% if let Some(email) = user.email %}{{ email }}・{% endif %}{{ user.created_at.format_label() }} に登録</p>
    </div>
    {{ macros::render_tag(user.status) }}
  </li>
  {% else %}
  <li class="empty">一致するユーザーはいません。</li>
  {% endfor %}
</ul>
{% if let Some(cursor) = page.next_cursor %}
<nav class="row centered" aria-label="ページ">
  <a class="button inverse" href="?search={{ search|urlencode_strict }}&amp;cursor={{ cursor }}">次のページへ</a>
</nav>
{% endif %}
{% endif %}
{% endblock %}
