{% macro link_user(user_id, nickname) -%}
<a href="/staff/users/{{ user_id }}"><bdi>{{ nickname.as_deref().unwrap_or("（プロフィールなし）") }}</bdi></a>
{%- endmacro %}

{% macro render_tag(value) -%}
<span class="tag {{ value.get_tone() }}">{{ value.format_label() }}</span>
{%- endmacro %}

{% macro render_reason_select(selected_reason) %}
<label class="field">本人に表示する理由
  <select name="reason">
    {% for reason in ReportReason::ALL %}
    <option value="{{ self::format_form_value(&reason) }}" {% if reason.eq(selected_reason) %}selected{% endif %}>{{ reason.format_label() }}</option>
    {% endfor %}
  </select>
</label>
{% endmacro %}

{% macro render_report(report) %}
<div class="report">
  <p class="row">
    {{ render_tag(report.reason) }}
    <span class="muted">通報者 {{ link_user(report.reporter_id, report.reporter_nickname) }}・{{ report.created_at.format_label() }}</span>
  </p>
  {% if let Some(note) = report.note %}<p class="user-text">{{ note }}</p>{% endif %}
</div>
{% endmacro %}
