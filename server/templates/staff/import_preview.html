{% extends "staff/layout.html" %}

{% block title %}変更内容の確認{% endblock %}
{% block fixtures_tab %}aria-current="page"{% endblock %}

{% block content %}
<div>
  <h1>変更内容の確認</h1>
  <p class="muted">{{ file_name }}・まだ取り込んでいません。</p>
</div>
<form class="card row" method="post" action="/staff/imports/{{ upload_id }}">
  <dl class="statistics grow">
    <div><dt>変更する試合</dt><dd>{{ report.changes.len() }}</dd></div>
    <div><dt>変更なし</dt><dd>{{ report.unchanged_count }}</dd></div>
    <div><dt>ファイルにない試合</dt><dd>{{ report.missing_fixtures.len() }}</dd></div>
  </dl>
  <input type="hidden" name="change_digest" value="{{ change_digest }}">
  <a class="button" href="/staff/imports">選び直す</a>
  {% if !report.changes.is_empty() %}<button class="button primary">この内容で取り込む</button>{% endif %}
</form>

{% if !report.warnings.is_empty() %}
<div class="banner warning">
  <p><strong>次の行や列を確認してください。</strong></p>
  <ul>{% for warning in report.warnings %}<li>{{ warning.format_label() }}</li>{% endfor %}</ul>
</div>
{% endif %}

<h2>変更する試合</h2>
<ul class="card list">
  {% for change in report.changes %}
  <li class="row">
    {% if change.before.is_none() %}<span class="tag accent">追加</span>
    {% else if change.after.is_none() %}<span class="tag danger">削除</span>
    {% else %}<span class="tag secondary">更新</span>{% endif %}
    <span class="grow">{{ change.format_label() }}</span>
  </li>
  {% else %}
  <li class="empty">登録済みの日程と同じ内容です。</li>
  {% endfor %}
</ul>

{% if !report.missing_fixtures.is_empty() %}
<h2>ファイルにない試合（そのまま残します）</h2>
<ul class="card list">
  {% for fixture in report.missing_fixtures %}
  <li>{{ fixture.date.format_label() }}{{ self::format_matchup(fixture) }}：{{ fixture.format_label() }}</li>
  {% endfor %}
</ul>
{% endif %}
{% endblock %}
