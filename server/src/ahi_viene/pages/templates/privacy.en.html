{% extends "layout.html" %}
{% block title %}Privacy notice{% endblock %}
{% block content %}
<p>{{ operator_name }} is responsible for the data that this notice describes.</p>

<h2>Without an account</h2>
<p>
  Search, nearby routes and trip plans are worked out on your phone, and your location stays there.
  The server receives your IP address and the route that you view, in order to answer you.
</p>

<h2>With an account</h2>
<ul>
  <li>
    <strong>Your account:</strong> your name, your e-mail address, and a hash of your password or
    your Google identifier, so that you can sign in.
  </li>
  <li>
    <strong>Reports and shared trips:</strong> we receive your location when you report and while
    you share a trip, even with the app closed if you allow it. We keep only the point on the
    route's line, and delete it a day after the report or the end of the trip.
  </li>
  <li>
    <strong>Points and favourites:</strong> your saved routes, and the route, time and points of
    each contribution, for as long as you have the account.
  </li>
  <li>
    <strong>Premium:</strong> your subscription's identifier and status. Apple or Google takes the
    payment; we never see your card.
  </li>
  <li><strong>Notifications:</strong> an identifier of your phone, until you sign out.</li>
</ul>

<h2>What other riders see</h2>
<p>
  An anonymous marker on the route, with a badge if you share a trip and have Premium. Your name is
  never shown. We don't sell your data or use advertising trackers.
</p>

<h2>Your rights</h2>
<p>
  You can <a href="account-deletion?lang=en">delete your account</a> at any time. It is disabled at
  once, and your data is removed within {{ deletion_days }} days.
</p>
{% if operator_email %}
<p>
  To see, correct or remove your data, or to object to its use, write to
  <a href="mailto:{{ operator_email }}">{{ operator_email }}</a>.
</p>
{% endif %}
{% endblock %}
