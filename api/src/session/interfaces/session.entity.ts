import { Column, Entity, JoinColumn, ManyToOne, PrimaryColumn } from 'typeorm';
import { UserEntity } from '../../account/interfaces/user.entity';

@Entity('sessions')
export class SessionEntity {
    @PrimaryColumn('text')
    token_hash!: string;

    @Column('uuid')
    user_id!: string;

    /** To within a day, so that most requests write nothing. */
    @Column('timestamptz')
    used_at!: Date;

    @ManyToOne(() => UserEntity)
    @JoinColumn({ name: 'user_id' })
    user!: UserEntity;
}
