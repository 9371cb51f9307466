{% extends "layout.html" %}
{% block main %}
<section class="error">
  <svg viewBox="0 0 24 24" stroke-width="1.8" aria-hidden="true">
    <circle cx="12" cy="12" r="10" />
    <path d="M12 7v6m0 4v0" />
  </svg>
  {% if status_code == 404 -%}
  <h1>We can’t find this receipt</h1>
  <p class="note">Scan the code again, or check that you have the whole link. Until it opens, don’t accept the receipt as proof of payment.</p>
  {%- elif status_code == 429 -%}
  <h1>Too many checks</h1>
  <p class="note">Wait a minute, then try again.</p>
  {%- else -%}
  <h1>We can’t check this receipt now</h1>
  <p class="note">The problem is on our side and says nothing about the payment.</p>
  {%- endif %}
</section>
{% if status_code != 404 %}<a class="button" href="">Try again</a>{% endif %}
{% endblock %}
