"""Stand-ins for the services that `create_app` takes."""
