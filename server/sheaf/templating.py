from functools import partial

from jinja2 import Environment, PackageLoader, StrictUndefined, select_autoescape

from sheaf.i18n import translate_text

_environment = Environment(
    loader=PackageLoader("sheaf"),
    autoescape=select_autoescape(),
    undefined=StrictUndefined,
    trim_blocks=True,
    lstrip_blocks=True,
)


def render_template(template_name: str, language: str, **values: object) -> str:
    """Render a file of sheaf/templates. An .html template escapes every value."""
    return _environment.get_template(template_name).render(
        language=language, translate=partial(translate_text, language), **values
    )
