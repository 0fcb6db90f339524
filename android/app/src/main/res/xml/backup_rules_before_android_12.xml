<full-backup-content>
    <exclude domain="file" path="async-storage/databases/thrum-sounds" />
</full-backup-content>
