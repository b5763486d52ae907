# From the repository's root: docker build -f deploy/Dockerfile -t group-chat .
# This file has never been built; the steps in it are those of the package's own test.
FROM node:22-bookworm AS build
WORKDIR /source
COPY . .
RUN npm ci && npm pack --pack-destination /tmp \
  && npm install --global --prefix /opt/group-chat /tmp/group-chat-messenger-*.tgz

FROM node:22-bookworm-slim
RUN apt-get update \
  && apt-get install --yes --no-install-recommends ffmpeg \
  && rm -rf /var/lib/apt/lists/* \
  && install --directory --owner node --mode 700 /data
COPY --from=build /opt/group-chat /opt/group-chat

# On this address the server starts only with a certificate or a declared proxy.
ENV PATH=/opt/group-chat/bin:$PATH HOST=0.0.0.0 DATA_DIR=/data
USER node
VOLUME /data
EXPOSE 3000
ENTRYPOINT ["group-chat"]
CMD ["serve"]
