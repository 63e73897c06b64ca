{% extends "layout.html" %}
{% block title %}Delete your account{% endblock %}
{% block content %}
<h2>In the app</h2>
<ol>
  <li>Open Ahí Viene and sign in.</li>
  <li>Go to <strong>Profile</strong> and tap <strong>Delete my data</strong>.</li>
  <li>Confirm.</li>
</ol>

{% if operator_email %}
<h2>Without the app</h2>
<p>
  Write to {{ operator_name }} from your account's e-mail address:
  <a href="mailto:{{ operator_email }}">{{ operator_email }}</a>.
</p>
{% endif %}

<h2>What is removed, and when</h2>
<p>
  Your account is disabled at once, and your reports and trips leave the map. Within
  {{ deletion_days }} days we remove your favourites, points, history, subscription records and the
  account itself, with your name and e-mail address. This can't be undone.
</p>

<h2>If you have Premium</h2>
<p>Billing continues until you cancel the subscription in the App Store or Google Play.</p>
<p><a href="privacy?lang=en">Privacy notice</a></p>
{% endblock %}
