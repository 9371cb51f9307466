{% extends "layout.html" %}
{% block main %}
{% set naira, kobo = verification.amount.split(".") %}
<section class="card" style="background: linear-gradient(135deg, {{ card_colors | join(', ') }})">
  {{ draw_logo("watermark") }}
  <h1>
    <svg viewBox="0 0 24 24" stroke-width="1.8" aria-hidden="true">
      <circle cx="12" cy="12" r="10" />
      {% if verification.status == "successful" -%}
      <path d="m8 12.5 2.8 2.7L16 9.5" />
      {%- elif verification.status == "pending" -%}
      <path d="M12 7v5l3 2" />
      {%- else -%}
      <path d="m9 9 6 6m0-6-6 6" />
      {%- endif %}
    </svg>
    {{ verification.headline }}
  </h1>
  <p class="amount" title="{{ verification.amount }}">{{ naira }}<small>.{{ kobo }}</small></p>
  <p class="check-time">Checked just now, {{ verification.check_time }}</p>
</section>
<dl>
  {% for label, value in verification.values_by_label.items() -%}
  <div><dt>{{ label }}</dt><dd><bdi>{{ value }}</bdi></dd></div>
  {% endfor %}
</dl>
<p class="note">
  {% if verification.status == "successful" -%}
  A picture of a receipt can be edited. Check that this page shows your account and the amount you expect.
  {%- elif verification.status == "pending" -%}
  <strong>Don’t count this as paid yet.</strong> Most payments are confirmed within a few minutes.
  {%- else -%}
  <strong>This money was not paid,</strong> whatever a picture of the receipt says.
  {%- endif %}
</p>
{% if verification.status == "pending" %}<a class="button" href="">Check again</a>{% endif %}
{% endblock %}
