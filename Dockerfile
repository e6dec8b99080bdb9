FROM node:22-bookworm AS build
WORKDIR /source
COPY . .
RUN npm ci && npm pack && npm install --global --prefix /opt/pulse ./pulse-city-guide-*.tgz

FROM node:22-bookworm-slim
COPY --from=build /opt/pulse /opt/pulse
ENV PATH=/opt/pulse/bin:$PATH HOST=0.0.0.0 PULSE_DATA_DIR=/data
RUN install -d -o node -g node -m 700 /data
USER node
VOLUME /data
EXPOSE 3000
ENTRYPOINT ["pulse"]
CMD ["serve"]
