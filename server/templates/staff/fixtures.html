{% extends "staff/layout.html" %}

{% block title %}試合日程{% endblock %}
{% block fixtures_tab %}aria-current="page"{% endblock %}

{% block content %}
<div class="row">
  <h1 class="grow">試合日程</h1>
  <a class="button primary" href="/staff/imports">日程ファイルを取り込む</a>
</div>
<div class="card row bottom-aligned">
  <form class="row bottom-aligned grow">
    <label class="field">この日から7日間
      <input name="from" type="date" value="{{ from }}" min="2000-01-01" max="2099-12-31" required>
    </label>
    <button class="button">表示</button>
  </form>
  <a class="button" href="?from={{ previous_from }}">前の週</a>
  <a class="button" href="?from={{ next_from }}">次の週</a>
</div>

{% for day in days %}
<h2>{{ day[0].date.format_label() }}</h2>
<ul class="card list">
  {% for fixture in day %}
  {% let matchup = self::format_matchup(fixture) %}
  <li class="row">
    <div class="grow">
      <p class="row"><strong>{{ matchup }}</strong>{% if fixture.status == FixtureStatus::Postponed %}<span class="tag danger">中止</span>{% endif %}</p>
      <p class="muted">{{ fixture.venue.name }}</p>
    </div>
    <form class="row" method="post" action="/staff/fixtures/{{ fixture.id|urlencode_strict }}/start-time?from={{ from }}">
      <input class="time" name="start_time" aria-label="{{ matchup }} の開始時刻" placeholder="未定" value="{% if fixture.start_time.is_some() %}{{ fixture.format_start_time() }}{% endif %}">
      <button class="button">時刻を保存</button>
    </form>
    {% if fixture.status == FixtureStatus::Postponed %}
    <form method="post" action="/staff/fixtures/{{ fixture.id|urlencode_strict }}/status?from={{ from }}">
      <button class="button" name="status" value="scheduled">開催に戻す</button>
    </form>
    {% else %}
    <details class="popover">
      <summary class="button danger">中止にする</summary>
      <form class="card stack-small" method="post" action="/staff/fixtures/{{ fixture.id|urlencode_strict }}/status?from={{ from }}">
        <p>この試合の募集を締め切り、予定のある人に通知します。</p>
        <button class="button danger" name="status" value="postponed">中止を確定</button>
      </form>
    </details>
    {% endif %}
  </li>
  {% endfor %}
</ul>
{% else %}
<p class="card empty">この7日間に試合はありません。</p>
{% endfor %}
{% endblock %}
