"""Words each reply. Nothing here reads a plot, a keyword, a scene or a spoiler descriptor."""
