"""`python -m dev.preparation` creates, migrates and seeds the dev database."""

from dev.app import create_dev_app
from dev.databases import create_database_if_missing, migrate_database
from dev.seed.runner import seed_database
from dev.services import check_services
from dev.settings import DevEnvironment
from dev.summary import print_summary


def prepare_dev_database(environment: DevEnvironment) -> None:
    check_services(environment)
    create_database_if_missing(environment.database_url)
    migrate_database(environment.database_url)
    seed_database(environment.database_url)
    with create_dev_app(environment.database_url).app_context():
        print_summary()


if __name__ == "__main__":
    prepare_dev_database(DevEnvironment())
