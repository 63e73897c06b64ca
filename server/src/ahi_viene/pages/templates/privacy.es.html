{% extends "layout.html" %}
{% block title %}Aviso de privacidad{% endblock %}
{% block content %}
<p>{{ operator_name }} es responsable de los datos que describe este aviso.</p>

<h2>Sin cuenta</h2>
<p>
  La búsqueda, las rutas cercanas y los viajes se calculan en tu teléfono: tu ubicación no sale de
  él. El servidor recibe tu dirección IP y la ruta que consultas para poder responderte.
</p>

<h2>Con cuenta</h2>
<ul>
  <li>
    <strong>Tu cuenta:</strong> nombre, correo y una huella de tu contraseña o tu identificador de
    Google, para que puedas iniciar sesión.
  </li>
  <li>
    <strong>Reportes y viajes compartidos:</strong> recibimos tu ubicación al reportar y mientras
    compartes un viaje, incluso con la app cerrada si lo permites. Solo guardamos el punto sobre el
    trazo de la ruta, y lo borramos un día después del reporte o del final del viaje.
  </li>
  <li>
    <strong>Puntos y favoritos:</strong> tus rutas guardadas y la ruta, hora y puntos de cada
    aportación, mientras tengas la cuenta.
  </li>
  <li>
    <strong>Premium:</strong> el identificador y el estado de tu suscripción. Apple o Google hacen
    el cobro; nunca vemos tu tarjeta.
  </li>
  <li><strong>Notificaciones:</strong> un identificador de tu teléfono, hasta que cierres sesión.</li>
</ul>

<h2>Qué ven los demás</h2>
<p>
  Un marcador anónimo sobre la ruta, con una insignia si compartes un viaje y tienes Premium. Tu
  nombre nunca aparece. No vendemos tus datos ni usamos rastreadores de publicidad.
</p>

<h2>Tus derechos</h2>
<p>
  Puedes <a href="account-deletion?lang=es">eliminar tu cuenta</a> cuando quieras: se desactiva de
  inmediato y tus datos se borran en un máximo de {{ deletion_days }} días.
</p>
{% if operator_email %}
<p>
  Para acceder a tus datos, rectificarlos, cancelarlos u oponerte a su uso, escribe a
  <a href="mailto:{{ operator_email }}">{{ operator_email }}</a>.
</p>
{% endif %}
{% endblock %}
