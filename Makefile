# Each target gets what it needs first, through dev/setup.sh.

# With any shell but the default, macOS's old make also honours the PATH below.
SHELL := bash
export PATH := $(CURDIR)/.local/node/bin:$(CURDIR)/node_modules/.bin:$(PATH)

CHECKS := $(foreach check,format lint types,'npm run --silent $(check)')
RUNNERS := 'vitest run $(VITEST_OPTIONS)' 'npm test --silent -w mobile'

.PHONY: help up down test bench lint fix setup
.SILENT:
.NOTPARALLEL:

help: ## Show this list
	awk -F ':.*## ' '/^[a-z-]+:.*## / { printf "  make %-7s %s\n", $$1, $$2 }' Makefile

up: ## Run the app, the API, PostgreSQL and the mail inbox until Ctrl-C
	dev/setup.sh node postgres packages
	exec node dev/stack/up.ts

down: ## Stop what `make up` started, keeping its data
	if [ -d node_modules ]; then node dev/stack/down.ts; else echo 'Sulear is not running.'; fi

test: setup ## Run every check and test
	node dev/stack/prepare-maps.ts
	concurrently --kill-others-on-fail --names format,lint,types,vitest,jest $(CHECKS) $(RUNNERS)

bench: setup ## Run the benchmarks, or some: make bench ONLY=legs
	exec node test/bench/run.ts $(ONLY)

lint: ## Check format, lint rules and types
	dev/setup.sh node packages
	concurrently --names format,lint,types $(CHECKS)

fix: ## Mend what the linter and the formatter can
	dev/setup.sh node packages
	npm run --silent lint -- --fix; status=$$?; prettier --write --cache --log-level warn . && exit $$status

setup: ## Get every program and package that the other targets use
	dev/setup.sh node postgres browser map-tools packages
