<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <title>{{ email.subject }}</title>
  </head>
  <body style="margin: 0; padding: 24px 16px; background: #fff8e7; color: #1a1a1d; font: 16px/22px -apple-system, Roboto, Helvetica, Arial, sans-serif">
    <div style="max-width: 480px; margin: 0 auto">
      <p style="margin: 0 0 16px; font-size: 28px; line-height: 34px; font-weight: 900">Dulang</p>
      <div style="padding: 24px; background: #fffefa; border: 1px solid #1a1a1d; border-radius: 16px">
        <h1 style="margin: 0; font-size: 20px; line-height: 26px">{{ email.heading }}</h1>
        {% if email.code %}
        <p style="margin: 16px 0 0; padding: 16px; background: #1a1a1d; color: #fffefa; border-radius: 12px; font-size: 32px; line-height: 40px; font-weight: 700; letter-spacing: 6px; text-align: center">{{ email.code }}</p>
        {% endif %}
        {% for paragraph in email.paragraphs %}
        <p style="margin: 16px 0 0">{{ paragraph }}</p>
        {% endfor %}
        {% if email.rows %}
        <table role="presentation" style="width: 100%; margin-top: 16px; border-collapse: collapse">
          {% for label, value in email.rows %}
          <tr>
            <td style="padding: 8px 16px 8px 0; border-top: 1px solid #e7dfc8; color: #57534e">{{ label }}</td>
            <td style="padding: 8px 0; border-top: 1px solid #e7dfc8; text-align: right">{{ value }}</td>
          </tr>
          {% endfor %}
        </table>
        {% endif %}
      </div>
    </div>
  </body>
</html>
