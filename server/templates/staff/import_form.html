{% extends "staff/layout.html" %}

{% block title %}日程の取り込み{% endblock %}
{% block fixtures_tab %}aria-current="page"{% endblock %}

{% block content %}
<div>
  <h1>日程ファイルを取り込む</h1>
  <p class="muted">次の画面で変更内容を確認してから取り込みます。日付・ホーム・ビジターの列が必要です。</p>
</div>
{% if !problems.is_empty() %}
<div class="banner danger" role="alert">
  <p><strong>{{ form.upload.file_name }} を読み取れませんでした。日程は変更していません。</strong></p>
  <ul>{% for problem in problems %}<li>{{ problem }}</li>{% endfor %}</ul>
</div>
{% endif %}
<form class="card stack" method="post" action="/staff/imports" enctype="multipart/form-data">
  <label class="field">日程ファイル（CSV・TSV・xlsx、2 MB まで）
    <input name="file" type="file" accept=".csv,.tsv,.txt,.xlsx" required>
  </label>
  <label class="field">シーズン（日付に年がないファイルのみ）
    <input name="season" inputmode="numeric" placeholder="2027" value="{{ form.season_input }}">
  </label>
  <label class="checkbox">
    <input name="should_remove_missing" type="checkbox" {% if form.upload.should_remove_missing %}checked{% endif %}>
    ファイルの期間内で、ファイルにない試合を削除する（予定や募集がある試合は中止にする）
  </label>
  <div><button class="button primary">変更内容を確認</button></div>
</form>
{% endblock %}
