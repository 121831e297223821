{# Links the first and the next page of `page`. #}
{% if page.next_cursor.is_some() || !layout.cursor_query.is_empty() %}
<nav class="row centered" aria-label="ページ">
  {% if !layout.cursor_query.is_empty() %}<a class="button" href="?">最初のページへ</a>{% endif %}
  {% if let Some(cursor) = page.next_cursor %}<a class="button inverse" href="?cursor={{ cursor }}">次のページへ</a>{% endif %}
</nav>
{% endif %}
