"""The application factory."""

from flask import Flask

from nightreel.api.errors import register_error_handlers
from nightreel.assistant.routes import blueprint as assistant_blueprint
from nightreel.catalogue.feed_reader import FeedLimits
from nightreel.catalogue.routes import blueprint as catalogue_blueprint
from nightreel.database import db
from nightreel.digest.routes import blueprint as digest_blueprint
from nightreel.feeds.authentication import register_authentication
from nightreel.feeds.mailer import register_mail
from nightreel.feeds.routes import blueprint as feeds_blueprint
from nightreel.history.routes import blueprint as history_blueprint
from nightreel.production.logs import register_request_log
from nightreel.production.rate_limits import register_rate_limits
from nightreel.production.request_limits import register_request_limits
from nightreel.recommendations.routes import blueprint as recommendations_blueprint
from nightreel.services import EXTENSION_NAME, Services
from nightreel.settings import Settings
from nightreel.weather.routes import blueprint as weather_blueprint

API_PREFIX = "/api/v1"
MAX_BODY_BYTES = 1024 * 1024

BLUEPRINTS = (
    catalogue_blueprint,
    recommendations_blueprint,
    assistant_blueprint,
    digest_blueprint,
    weather_blueprint,
    history_blueprint,
    feeds_blueprint,
)


def create_app(settings: Settings, services: Services) -> Flask:
    app = Flask(__name__, static_folder=None)
    app.config.update(
        SQLALCHEMY_DATABASE_URI=settings.database_url,
        GUIDE_DIRECTORY=settings.guide_directory,
        MAX_CONTENT_LENGTH=MAX_BODY_BYTES,
        FEED_UPLOAD_LIMITS=FeedLimits(
            max_file_bytes=settings.feed_max_upload_bytes,
            max_expanded_characters=settings.feed_max_expanded_characters,
        ),
    )
    app.extensions[EXTENSION_NAME] = services
    db.init_app(app)
    register_error_handlers(app)
    if settings.access_log_enabled:
        register_request_log(app)
    register_rate_limits(app, settings)
    register_request_limits(app)
    register_authentication(app)
    register_mail(app, settings)
    for blueprint in BLUEPRINTS:
        app.register_blueprint(blueprint, url_prefix=API_PREFIX)
    return app
