import { Column, Entity, PrimaryGeneratedColumn } from 'typeorm';

@Entity('users')
export class UserEntity {
    @PrimaryGeneratedColumn('uuid')
    id!: string;

    @Column('text')
    email!: string;

    @Column('text')
    password_hash!: string;

    @Column('timestamptz')
    created_at!: Date;

    @Column('timestamptz', { nullable: true })
    deletion_requested_at!: Date | null;
}
