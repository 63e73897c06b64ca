{% extends "layout.html" %}
{% block title %}Eliminar tu cuenta{% endblock %}
{% block content %}
<h2>Desde la app</h2>
<ol>
  <li>Abre Ahí Viene e inicia sesión.</li>
  <li>Ve a <strong>Perfil</strong> y toca <strong>Eliminar mis datos</strong>.</li>
  <li>Confirma.</li>
</ol>

{% if operator_email %}
<h2>Sin la app</h2>
<p>
  Escribe a {{ operator_name }} desde el correo de tu cuenta:
  <a href="mailto:{{ operator_email }}">{{ operator_email }}</a>.
</p>
{% endif %}

<h2>Qué se elimina y cuándo</h2>
<p>
  Tu cuenta se desactiva de inmediato, y tus reportes y viajes salen del mapa. En un máximo de
  {{ deletion_days }} días borramos tus favoritos, puntos, historial, datos de suscripción y la
  cuenta misma, con tu nombre y correo. No se puede deshacer.
</p>

<h2>Si tienes Premium</h2>
<p>El cobro continúa hasta que canceles la suscripción en App Store o en Google Play.</p>
<p><a href="privacy?lang=es">Aviso de privacidad</a></p>
{% endblock %}
